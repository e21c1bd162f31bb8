import { useLiveUpdates } from "../../hooks/sync/useLiveUpdates";
import { useLostSpaces } from "../../hooks/sync/useLostSpaces";
import { useOfflineCopies } from "../../hooks/sync/useOfflineCopies";
import { useProfileSync } from "../../hooks/sync/useProfileSync";
import { usePush } from "../../hooks/sync/usePush";

// A component of its own, so that none of this redraws a screen.
export function BackgroundSync() {
  useLiveUpdates();
  useLostSpaces();
  useOfflineCopies();
  useProfileSync();
  usePush();
  return null;
}
