import type { Dependencies } from "@rueda/api/dependencies";
import { createAccount } from "@rueda/api/modules/accounts/index";

import { TEST_PASSWORD, testLogins } from "../testLogins.ts";

export async function createStaffAccount(dependencies: Dependencies): Promise<void> {
  await createAccount(dependencies, {
    email: testLogins.staff,
    password: TEST_PASSWORD,
    name: "Carmen Ortega",
    phone: "+34600100200",
    termsAccepted: true,
    role: "staff"
  });
}
