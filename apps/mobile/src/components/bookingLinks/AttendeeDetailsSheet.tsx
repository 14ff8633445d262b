import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import { attendeeDetailsSchema } from "@rueda/shared/schemas/accounts";
import type { UnregisteredAttendee } from "@rueda/shared/schemas/bookingLinks";
import { languages } from "@rueda/shared/schemas/fields";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useUpdateUnregisteredAttendeeMutation } from "../../api/bookingLinksApi";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useToast } from "../../hooks/useToast";
import { languageNames } from "../../i18n/languageNames";
import { FormSheet } from "../forms/FormSheet";
import { SelectField } from "../forms/SelectField";
import { TextField } from "../forms/TextField";

const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));

const blankAsNullSchema = z.string().transform((text): string | null | undefined => text.trim() || null);
const formSchema = attendeeDetailsSchema.extend({
  phone: blankAsNullSchema.pipe(attendeeDetailsSchema.shape.phone),
  email: blankAsNullSchema.pipe(attendeeDetailsSchema.shape.email)
});

/** Autofill would offer the user's own details. */
const manualInputProps = { autoComplete: "off", autoCorrect: false } as const;

interface AttendeeDetailsSheetProps {
  bookingId: string;
  attendee: UnregisteredAttendee;
  onClose: () => void;
}

export function AttendeeDetailsSheet({ bookingId, attendee, onClose }: AttendeeDetailsSheetProps) {
  const { t } = useTranslation(["guests", "common"]);
  const { showToast } = useToast();
  const [updateAttendee] = useUpdateUnregisteredAttendeeMutation();

  const { name, language, version } = attendee;
  const phone = formatPhoneNumber(attendee.phone ?? "");
  const email = attendee.email ?? "";
  const city = attendee.city ?? "";
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    formSchema,
    { name, phone, email, city, language },
    {
      version,
      displayValues: {
        [t("details.name")]: name,
        [t("details.phone")]: phone,
        [t("details.email")]: email,
        [t("details.city")]: city,
        [t("details.language")]: languageNames[language]
      }
    }
  );
  const { control } = form;

  async function saveDetails(values: z.output<typeof formSchema>) {
    await saveChanges(values, (changes) => updateAttendee({ ...changes, bookingId }).unwrap());
    showToast(t("common:saved"));
  }

  return (
    <FormSheet
      form={form}
      title={t("details.title")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t("details.name")}
        autoCapitalize="words"
        {...manualInputProps}
      />
      <TextField
        control={control}
        name="phone"
        label={t("details.phone")}
        isOptional
        inputMode="tel"
        {...manualInputProps}
      />
      <TextField
        control={control}
        name="email"
        label={t("details.email")}
        hint={t("details.emailHint")}
        isOptional
        inputMode="email"
        autoCapitalize="none"
        {...manualInputProps}
      />
      <TextField control={control} name="city" label={t("details.city")} isOptional {...manualInputProps} />
      <SelectField
        control={control}
        name="language"
        label={t("details.language")}
        hint={t("details.languageHint")}
        options={languageOptions}
      />
    </FormSheet>
  );
}
