import { useEffect } from "react";
import { useServices } from "../../context/services";
import { hasNetwork, watchNetwork } from "../../services/network";
import { useConnection, useIsOnline } from "../../storage/connection";
import { useIsForeground } from "../useIsForeground";

const PROBE_MS = 2000;

function setHasNetwork(value) {
  useConnection.setState({ hasNetwork: value });
}

export function useConnectionWatch() {
  const { backend } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => watchNetwork(setHasNetwork), []);

  useEffect(() => {
    if (isForeground) hasNetwork().then(setHasNetwork);
  }, [isForeground]);

  // An answer from the server also corrects a network event that the system never sent.
  useEffect(() => {
    if (isOnline || !isForeground) return undefined;
    const markOnline = () =>
      useConnection.setState({ hasNetwork: true, serverAnswers: true });
    const probe = setInterval(() => {
      backend
        .clientFor(null)
        .checkHealth()
        .then(
          markOnline,
          (error) => error.code === "database_away" && markOnline(),
        );
    }, PROBE_MS);
    return () => clearInterval(probe);
  }, [backend, isOnline, isForeground]);
}
