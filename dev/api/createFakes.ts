import { AdjustableClock } from "./fakes/AdjustableClock.ts";
import { FakeMailer } from "./fakes/FakeMailer.ts";
import { FakePaymentGateway } from "./fakes/FakePaymentGateway.ts";
import { FakePushSender } from "./fakes/FakePushSender.ts";
import { FakeTranslator } from "./fakes/FakeTranslator.ts";

export function createFakes() {
  return {
    clock: new AdjustableClock(),
    mailer: new FakeMailer(),
    paymentGateway: new FakePaymentGateway(),
    pushSender: new FakePushSender(),
    translator: new FakeTranslator()
  };
}

export type Fakes = ReturnType<typeof createFakes>;
