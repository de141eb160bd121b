declare module 'whatwg-fetch' {
  export function fetch(url: string, request: RequestInit): Promise<Response>;
}
