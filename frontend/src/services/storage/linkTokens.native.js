import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

// The secure store allows only letters, digits, ".", "-" and "_" in a key.
const keyOf = (shareId) => `link-token.${shareId}`;

export const readToken = (shareId) => getItemAsync(keyOf(shareId));

export const writeToken = (shareId, token) => setItemAsync(keyOf(shareId), token);

export const removeToken = (shareId) => deleteItemAsync(keyOf(shareId));
