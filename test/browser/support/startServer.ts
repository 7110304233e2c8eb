import {serveWebBuild} from '../../../dev/browser/webBuild';

export default async function startServer() {
  const server = await serveWebBuild();
  process.env.KINOPLY_URL = server.url;
  return server.close;
}
