import path from 'node:path'

const DATA_DIRECTORY = path.join(__dirname, '.data')

export const DEVICES_DIRECTORY = path.join(DATA_DIRECTORY, 'devices')
export const EXTENSION_DIRECTORY = path.join(DATA_DIRECTORY, 'extension')
export const PROFILE_DIRECTORY = path.join(DATA_DIRECTORY, 'profile')
