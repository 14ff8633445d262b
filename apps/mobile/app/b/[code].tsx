import { useLocalSearchParams } from "expo-router";

import { RedirectAfterSignIn } from "../../src/navigation/RedirectAfterSignIn";

export default function AccessLinkRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <RedirectAfterSignIn path={`/claim?code=${encodeURIComponent(code)}`} />;
}
