import { READY_EVENT } from './overrideEvents'
import { LINE_SEPARATOR } from './records'

function isHtmlDocument(): boolean {
  return document.contentType === 'text/html'
}

/** The browser generates the head of a JSON or media document itself, possibly before it injects scripts. */
export function isAtDocumentStart(): boolean {
  return document.readyState === 'loading' && !(isHtmlDocument() && document.head)
}

/**
 * Calls `handleText` with the output of every registration, before the page's first script. Returns a function that
 * cancels further calls.
 *
 * Registrations run in no defined order, but all of them run before the parser inserts the head, and the parser
 * delivers mutation records before it executes a script. A single call at that point keeps the identities of losing
 * rules out of the MAIN world, where a same-origin parent can add listeners ahead of any content script.
 */
export function observeRecords(handleText: (text: string, isFinal: boolean) => void): () => void {
  const chunks = (document.siteguiseText ??= [])
  let isObserving = true

  function stopObserving(): void {
    isObserving = false
    observer.disconnect()
  }

  function reportPartialText(): void {
    if (isObserving) handleText(chunks.join(''), false)
  }

  function reportFinalText(): void {
    // Another extension can modify the document between two registrations.
    if (!isObserving || (isHtmlDocument() && isAtDocumentStart())) return
    stopObserving()
    handleText(chunks.join(''), true)
  }

  const observer = new MutationObserver(reportFinalText)
  observer.observe(document, { childList: true, subtree: true })
  // A generated document can be complete already, in which case no mutation follows.
  document.addEventListener('readystatechange', reportFinalText, { once: true })

  // WebKit's XML parser executes an inline script before it delivers mutation records.
  if (document.contentType.endsWith('xml') && window === top) {
    chunks.push = (chunk: string): number => {
      chunks[chunks.length] = chunk
      if (chunk.endsWith(LINE_SEPARATOR)) reportPartialText()
      return chunks.length
    }
    addEventListener(READY_EVENT, reportPartialText, { once: true })
    reportPartialText()
  }
  return stopObserving
}
