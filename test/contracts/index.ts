export { clockContract, deviceSettingsContract, screenContract, volumeKeysContract } from './device';
export { fileExporterContract, filePickerContract, incomingFilesContract } from './file-exchange';
export { byteSourceContract, fileStoreContract } from './files';
export { imageProcessorContract } from './images';
export { fontRegistryContract, lineMeasurerContract } from './text';
