export default async function stopSharedDevServer() {
  await globalThis.sharedDevServer?.killProcess();
}
