/** Reads everything that the app stored on the device, apart from pack files, as one text. */
export async function readDeviceStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
