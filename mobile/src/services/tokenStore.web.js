const KEY = 'session-token';

export async function readToken() {
  return localStorage.getItem(KEY);
}

export async function saveToken(token) {
  localStorage.setItem(KEY, token);
}

export async function clearToken() {
  localStorage.removeItem(KEY);
}
