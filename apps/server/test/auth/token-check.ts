export async function isTokenValid({ httpServer }, token) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await httpServer.inject({ url: "/sync/changes?cursor=0", headers });
  return response.statusCode === 200;
}
