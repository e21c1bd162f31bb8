import { useEffect, useRef, useState } from "react";
import { announce } from "../services/announce";
import { performWrite, toastFailure } from "../services/writes";

// A write with a pending state. Its failure is answered for the caller to show, or with `toast`, shown as one.
// `send` updates the cache itself; `onDone` is for what only makes sense while the caller is on screen.
export function useWrite(send, { onDone, toast } = {}) {
  const [state, setState] = useState({});
  const isRunning = useRef(false);
  const isShown = useRef(true);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function run(input) {
    if (isRunning.current) return {};
    isRunning.current = true;
    setState({ isPending: true, input });
    const result = await performWrite(() => send(input)).finally(() => {
      isRunning.current = false;
      setState({});
    });

    const { answer, failure } = result;
    if (!failure) {
      if (isShown.current) onDone?.(answer);
    } else if (toast || !isShown.current) {
      toastFailure(failure, () => run(input));
    } else {
      announce(failure.message);
      setState({ failure, input });
    }
    return result;
  }

  return { run, retry: () => run(state.input), ...state };
}
