import { callBackend } from "./http";

/** Whether a failure means that the link has expired or was never there. */
export const isGone = (error) => error.status === 404 || error.status === 410;

/** The token decides the link's id, so repeating this call never makes a second link. */
export async function createShare(body, token) {
  return (await callBackend("/shares", { method: "POST", body, token })).data;
}

export const replaceShare = (id, body, token) =>
  callBackend(`/shares/${id}`, { method: "PUT", body, token });

export const removeShare = (id, token) => callBackend(`/shares/${id}`, { method: "DELETE", token });

export const fetchShare = async (id) => (await callBackend(`/shares/${id}`)).data;
