import { goToToday } from "../../services/navigation";
import { Button } from "./Button";

export function BackToToday(props) {
  return <Button title="Back to Today" onPress={goToToday} {...props} />;
}
