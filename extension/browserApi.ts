type Chrome = typeof chrome

export type HeaderRule = chrome.declarativeNetRequest.Rule
export type ScriptRegistration = chrome.scripting.RegisteredContentScript

/** The WebExtension namespaces that the extension uses. */
export type BrowserApi = Pick<
  Chrome,
  'action' | 'permissions' | 'runtime' | 'storage' | 'tabs' | 'webNavigation' | 'windows'
> & {
  declarativeNetRequest: {
    getDynamicRules(filter?: { ruleIds: number[] }): Promise<HeaderRule[]>
    isRegexSupported(options: { regex: string; isCaseSensitive: boolean }): Promise<{ isSupported: boolean }>
    updateDynamicRules(options: { removeRuleIds: number[]; addRules: HeaderRule[] }): Promise<void>
  }
  scripting: Pick<Chrome['scripting'], 'executeScript'> & {
    getRegisteredContentScripts(): Promise<ScriptRegistration[]>
    registerContentScripts(scripts: ScriptRegistration[]): Promise<void>
    updateContentScripts(scripts: ScriptRegistration[]): Promise<void>
    unregisterContentScripts(filter: { ids: string[] }): Promise<void>
  }
}
