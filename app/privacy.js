import { PrivacyPage } from "../components/profile/PrivacyPage";

export default function PrivacyRoute() {
  return <PrivacyPage />;
}
