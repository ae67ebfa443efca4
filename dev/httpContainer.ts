import { createMessageContainer, type SharedContainer } from '../core/storage/sharedContainer'

/** The container of the simulated device `deviceId`, which the dev server holds. */
export function createHttpContainer(serverOrigin: string, deviceId: string): SharedContainer {
  return createMessageContainer(async body => {
    const response = await fetch(`${serverOrigin}/devices/${deviceId}/container`, { method: 'POST', body })
    if (!response.ok) throw new Error(`The dev server answered with status ${response.status}`)
    return response.text()
  })
}
