/** The password of every seeded account. */
export const TEST_PASSWORD = "rueda-dev-password";

export const testLogins = {
  /** Has a paid booking for the running event and instalments left on an upcoming one. */
  attendee: "dancer@rueda.test",
  /** Has no booking yet. */
  newcomer: "newcomer@rueda.test",
  collaborator: "collaborator@rueda.test",
  /** An attendee who is door and bus crew at the running event. */
  crew: "crew@rueda.test",
  staff: "staff@rueda.test"
};
