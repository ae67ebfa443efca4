import { READY_EVENT } from './overrideEvents'
import { LINE_SEPARATOR } from './records'

export function isAtDocumentStart(): boolean {
  return document.readyState === 'loading' && !document.head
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
  const isXml = document.contentType.endsWith('xml')
  let isObserving = true

  function stopObserving(): void {
    isObserving = false
    observer.disconnect()
  }

  function reportPartialText(): void {
    if (isObserving) handleText(chunks.join(''), false)
  }

  const observer = new MutationObserver(() => {
    // Another extension can modify the document between two registrations.
    if (!isXml && isAtDocumentStart()) return
    stopObserving()
    handleText(chunks.join(''), true)
  })
  observer.observe(document, { childList: true, subtree: true })

  // WebKit's XML parser executes an inline script before it delivers mutation records.
  if (isXml && window === top) {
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
