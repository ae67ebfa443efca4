const HEAD_LENGTH = 80
const TAIL_LENGTH = 30

/** Shortens a pattern or URL that is quoted in a message, so that the controls after the message stay on screen. */
export function abbreviateText(text: string): string {
  return text.length > HEAD_LENGTH + TAIL_LENGTH + 1
    ? `${text.slice(0, HEAD_LENGTH)}…${text.slice(-TAIL_LENGTH)}`
    : text
}
