import { addEventListener } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

// The path follows the scheme, or "/--/" in Expo Go.
const BEFORE_PATH = /:\/+|\/--\//;

// The router drops a link that reaches a running phone app while sign-in stands in for the routes.
export function useHeldLink(areRoutesShown) {
  const held = useRef(null);

  useEffect(() => {
    if (areRoutesShown || Platform.OS === "web") return undefined;
    const links = addEventListener("url", ({ url }) => {
      held.current = `/${url.split(BEFORE_PATH).pop()}`;
    });
    return () => links.remove();
  }, [areRoutesShown]);

  useEffect(() => {
    if (!areRoutesShown || !held.current) return;
    router.navigate(held.current);
    held.current = null;
  }, [areRoutesShown]);
}
