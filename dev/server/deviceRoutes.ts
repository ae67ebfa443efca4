import path from 'node:path'

import { Hono } from 'hono'
import * as v from 'valibot'

import {
  ContainerError,
  ContainerRequestSchema,
  type ContainerResponse,
  type SharedContainer,
} from '../../core/storage/sharedContainer'

import { createDirectoryContainer } from './directoryContainer'
import { writeSampleRules } from './sampleRules'

const RequestJsonSchema = v.pipe(v.string(), v.parseJson(), ContainerRequestSchema)

async function handleContainerRequest(container: SharedContainer, requestJson: string): Promise<ContainerResponse> {
  const parsed = v.safeParse(RequestJsonSchema, requestJson)
  if (!parsed.success) throw new ContainerError('invalidRequest', v.summarize(parsed.issues))
  const request = parsed.output
  switch (request.type) {
    case 'readFile':
      return { ok: true, content: (await container.readFile(request.path)) ?? undefined }
    case 'listFiles':
      return { ok: true, fileNames: await container.listFiles(request.path) }
    case 'writeFile':
      await container.writeFile(request.path, request.content)
      return { ok: true }
    case 'deleteFile':
      await container.deleteFile(request.path)
      return { ok: true }
  }
}

function toErrorResponse(error: Error): ContainerResponse {
  return {
    ok: false,
    errorCode: error instanceof ContainerError ? error.code : 'ioFailure',
    errorMessage: error.message,
  }
}

/** Each simulated device has one container, a subdirectory of `devicesDirectory`. */
export function createDeviceRoutes(devicesDirectory: string): Hono {
  const getContainer = (deviceId: string): SharedContainer =>
    createDirectoryContainer(path.join(devicesDirectory, deviceId))
  return new Hono()
    .post('/:deviceId{[\\w-]+}/container', async context => {
      const container = getContainer(context.req.param('deviceId'))
      return context.json(await handleContainerRequest(container, await context.req.text()).catch(toErrorResponse))
    })
    .post('/:deviceId{[\\w-]+}/samples', async context => {
      await writeSampleRules(getContainer(context.req.param('deviceId')))
      return context.redirect('/?samples=loaded', 303)
    })
}
