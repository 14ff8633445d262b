import { useLocalSearchParams } from "expo-router";

import { ClaimScreen } from "../../src/screens/ClaimScreen/ClaimScreen";

export default function ClaimRoute() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <ClaimScreen key={code} linkCode={code} />;
}
