import { dateSchema } from "@rueda/shared/schemas/fields";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { useState } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { z } from "zod";

import { DateTimeField } from "../../src/components/forms/DateTimeField";
import { FormSheet } from "../../src/components/forms/FormSheet";
import { IntegerField } from "../../src/components/forms/IntegerField";
import { ConfirmSheet } from "../../src/components/sheets/ConfirmSheet";
import { OptionSheet } from "../../src/components/sheets/OptionSheet";
import { Button } from "../../src/components/ui/Button";
import { ToastProvider } from "../../src/components/ui/toast/ToastProvider";
import { DeviceServicesProvider } from "../../src/device/DeviceServicesProvider";
import { useZodForm } from "../../src/hooks/forms/useZodForm";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";

const timeoutError = { code: "TIMEOUT", message: "Request exceeded timeoutMs 15000" };

async function renderComponent(element) {
  const services = createFakeDeviceServices();
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DeviceServicesProvider services={services}>
        <ToastProvider>{element}</ToastProvider>
      </DeviceServicesProvider>
    </SafeAreaInsetsContext>
  );
  return services;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

describe("Button", () => {
  test("ignores presses while the promise of onPress is pending", async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderComponent(<Button label="Pay" onPress={onPress} />);

    await pressButton("Pay");
    await pressButton("Pay");

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test("is enabled again after the promise of onPress resolves", async () => {
    const { promise, resolve } = Promise.withResolvers();
    await renderComponent(<Button label="Pay" onPress={() => promise} />);

    await pressButton("Pay");
    await act(resolve);

    expect(screen.getByRole("button", { name: "Pay" })).toBeEnabled();
  });
});

describe("ConfirmSheet", () => {
  test("stays open and shows the error when onConfirm rejects", async () => {
    const onClose = jest.fn();
    await renderComponent(
      <ConfirmSheet
        isVisible
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={() => Promise.reject(timeoutError)}
        onClose={onClose}
      />
    );

    await pressButton("Delete");

    expect(await screen.findByRole("alert")).toHaveTextContent("This is taking too long. Try again.");
    expect(onClose).not.toHaveBeenCalled();
  });

  function FailingSheet({ unmountsOnConfirm }) {
    const [isMounted, setIsMounted] = useState(true);
    async function rejectConfirmation() {
      if (unmountsOnConfirm) setIsMounted(false);
      throw timeoutError;
    }
    return (
      isMounted && (
        <ConfirmSheet
          isVisible
          title="Delete?"
          confirmLabel="Delete"
          onConfirm={rejectConfirmation}
          onClose={() => setIsMounted(false)}
        />
      )
    );
  }

  test("shows the error in a toast when its parent unmounts it", async () => {
    await renderComponent(<FailingSheet unmountsOnConfirm />);

    await pressButton("Delete");

    expect(await screen.findByText("This is taking too long. Try again.")).toBeOnTheScreen();
  });

  test("does not repeat the error after the user closes it", async () => {
    await renderComponent(<FailingSheet />);
    await pressButton("Delete");
    await screen.findByRole("alert");

    await pressButton("Cancel");

    expect(screen.queryByText("This is taking too long. Try again.")).toBeNull();
  });
});

describe("OptionSheet", () => {
  test("searches a long list without regard to case or accents", async () => {
    const labels = [...range(40).map((index) => `Zone ${index}`), "São Paulo"];
    await renderComponent(
      <OptionSheet
        isVisible
        title="Time zone"
        options={labels.map((label) => ({ value: label, label }))}
        onChange={jest.fn()}
        onClose={jest.fn()}
      />
    );

    await fireEvent.changeText(await screen.findByLabelText("Search"), "SAO");

    expect(screen.getByRole("radio")).toHaveTextContent("São Paulo");
  });
});

describe("FormSheet", () => {
  const schema = z.object({ capacity: z.int(), date: dateSchema });

  function CapacitySheet({ onSubmit = jest.fn(), onClose = jest.fn() }) {
    const form = useZodForm(schema, { capacity: 10, date: "2027-04-02" });
    return (
      <FormSheet form={form} title="Room" onSubmit={onSubmit} onClose={onClose}>
        <IntegerField control={form.control} name="capacity" label="Capacity" />
        <DateTimeField control={form.control} name="date" label="Date" mode="date" />
      </FormSheet>
    );
  }

  test("submits the parsed values of its fields", async () => {
    const onSubmit = jest.fn();
    const services = await renderComponent(<CapacitySheet onSubmit={onSubmit} />);

    await fireEvent.changeText(await screen.findByLabelText("Capacity"), "25");
    await pressButton("Date");
    await services.confirmDateTime("2027-05-01");
    await pressButton("Save");

    expect(onSubmit).toHaveBeenCalledWith({ capacity: 25, date: "2027-05-01" });
  });

  test("keeps the input when onSubmit rejects", async () => {
    await renderComponent(<CapacitySheet onSubmit={() => Promise.reject(timeoutError)} />);

    await fireEvent.changeText(await screen.findByLabelText("Capacity"), "25");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(screen.getByLabelText("Capacity")).toHaveDisplayValue("25");
  });

  test("asks for confirmation before it discards changed input", async () => {
    const onClose = jest.fn();
    await renderComponent(<CapacitySheet onClose={onClose} />);

    await fireEvent.changeText(await screen.findByLabelText("Capacity"), "25");
    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test("closes without confirmation when nothing changed", async () => {
    const onClose = jest.fn();
    await renderComponent(<CapacitySheet onClose={onClose} />);

    await pressButton("Close");

    expect(onClose).toHaveBeenCalled();
  });
});
