import { awaitCall, type CloudKitSession, hasErrorCode } from './cloudKitCalls'
import { CLOUD_KIT_EVENT_NAMES, type CloudKitModule } from './cloudKitModule'
import { pullChanges } from './cloudKitPull'
import { pushChanges } from './cloudKitPush'
import { SyncError, type SyncTransport } from './syncTransport'

export function createCloudKitTransport(cloudKit: CloudKitModule): SyncTransport {
  let accountId: string | null = null
  let hasSubscription = false

  async function fetchAccountId(): Promise<string | null> {
    try {
      return await awaitCall(cloudKit.fetchUserRecordName())
    } catch (error) {
      if (hasErrorCode(error, 'notAuthenticated')) return null
      throw error
    }
  }

  const session: CloudKitSession = {
    cloudKit,
    async verifyAccount() {
      if ((await fetchAccountId()) !== accountId) throw new SyncError('busy', 'The account changed during the cycle')
    },
  }

  return {
    async getStatus() {
      accountId = await fetchAccountId()
      return { accountId }
    },
    async pullChanges(sinceToken) {
      const result = await pullChanges(session, sinceToken)
      // A complete pull can mean a new zone or account. Polling works without the subscription, so it may fail.
      if (result.isComplete || !hasSubscription) {
        const [outcome] = await Promise.allSettled([awaitCall(cloudKit.saveSubscription())])
        hasSubscription = outcome.status === 'fulfilled'
      }
      return result
    },
    pushChanges: changes => pushChanges(session, changes),
    addRemoteChangeListener(listener) {
      const subscriptions = CLOUD_KIT_EVENT_NAMES.map(eventName => cloudKit.addListener(eventName, listener))
      return () => subscriptions.forEach(subscription => subscription.remove())
    },
  }
}
