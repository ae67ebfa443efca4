import type { CommandOutcome, PopupCommand, PopupState, TabProblem } from '../messages'

/** A condition that replaces the picker. */
export type Blocker = TabProblem | 'accessDenied' | 'noAnswer'

export interface PageReading {
  /** The value that the page's scripts read. */
  userAgent: string
  realUserAgent: string
}

export interface CommandResult {
  command: PopupCommand
  /** The tab's URL when the command was sent. */
  url: string | undefined
  /** Null when the background did not answer. */
  outcome: CommandOutcome | null
}

export interface PopupModel {
  blocker: Blocker | null
  /** Null while loading and under a blocker. */
  state: PopupState | null
  /** Shown optimistically until the background answers. */
  pendingCommand: PopupCommand | null
  result: CommandResult | null
  page: PageReading | 'loading' | 'unavailable'
}

export interface PopupActions {
  runCommand(command: PopupCommand): void
  dismissResult(): void
  loadState(): void
  requestAccess(): void
  reloadTab(): void
}

export function isPageOutdated({ state, page, pendingCommand }: PopupModel): boolean {
  if (!state || pendingCommand || typeof page === 'string') return false
  return page.userAgent !== (state.identity?.uaString ?? page.realUserAgent)
}
