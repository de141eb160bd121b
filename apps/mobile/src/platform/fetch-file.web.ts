/** Resolves once the whole body has arrived, so that the request's timeout covers the body. */
export async function fetchFile(url: string, request: RequestInit): Promise<Response> {
  const response = await fetch(url, request);
  return new Response(await response.blob(), response);
}
