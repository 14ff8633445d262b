import { randomUUID } from "node:crypto";

import type { AuthResult, User } from "@rueda/shared/schemas/accounts";
import type { Booking, CreateBookingRequest } from "@rueda/shared/schemas/bookings";
import type { CashPayment, Payment } from "@rueda/shared/schemas/payments";

import type { CheckoutOutcome } from "../fakes/FakePaymentGateway.ts";
import { TEST_PASSWORD } from "../testLogins.ts";
import { ApiClient, requireData, type ApiResponse } from "./ApiClient.ts";

interface PaymentOptions {
  id?: string;
  amountCents: number;
}

/** A client that is signed in as one user, and refreshes its token after the clock is moved. */
export class UserClient extends ApiClient {
  readonly id: string;
  user: User;
  refreshToken: string;

  constructor(baseUrl: string, { accessToken, refreshToken, user }: AuthResult) {
    super(baseUrl, accessToken);
    this.id = user.id;
    this.user = user;
    this.refreshToken = refreshToken;
  }

  static async signIn(baseUrl: string, email: string): Promise<UserClient> {
    const response = new ApiClient(baseUrl).post<AuthResult>("/auth/login", {
      email,
      password: TEST_PASSWORD
    });
    return new UserClient(baseUrl, await requireData(response));
  }

  static async signUp(
    baseUrl: string,
    profile: Pick<User, "name" | "email"> & Partial<User>
  ): Promise<UserClient> {
    const request = { phone: "600 11 12 22", password: TEST_PASSWORD, termsAccepted: true, ...profile };
    const client = new UserClient(
      baseUrl,
      await requireData(new ApiClient(baseUrl).post<AuthResult>("/auth/register", request))
    );
    if (profile.city || profile.listed) client.user = await requireData(client.patch<User>("/me", profile));
    return client;
  }

  async refreshTokens(): Promise<void> {
    const result = await requireData(
      this.post<AuthResult>("/auth/refresh", { refreshToken: this.refreshToken })
    );
    this.accessToken = result.accessToken;
    this.refreshToken = result.refreshToken;
  }

  override async request<Data>(method: string, path: string, body?: unknown): Promise<ApiResponse<Data>> {
    const response = await super.request<Data>(method, path, body);
    if (response.error?.code !== "TOKEN_EXPIRED") return response;
    await this.refreshTokens();
    return super.request<Data>(method, path, body);
  }

  createBooking(request: Pick<CreateBookingRequest, "roomOptionId"> & Partial<CreateBookingRequest>) {
    return this.post<Booking>("/bookings", {
      id: randomUUID(),
      extras: [],
      instalmentCount: 1,
      method: "card",
      ...request
    });
  }

  getBooking(bookingId: string): Promise<Booking> {
    return requireData(this.get<Booking>(`/bookings/${bookingId}`));
  }

  createCardPayment(bookingId: string, options: PaymentOptions) {
    return this.post<Payment>(`/bookings/${bookingId}/card-payments`, { id: randomUUID(), ...options });
  }

  createCashPayment(bookingId: string, options: PaymentOptions) {
    return this.post<CashPayment>(`/bookings/${bookingId}/cash-payments`, { id: randomUUID(), ...options });
  }

  /** Creates a card payment, submits the fake checkout with `outcome` and confirms it. */
  async payByCard(
    bookingId: string,
    amountCents: number,
    outcome: CheckoutOutcome = "succeed"
  ): Promise<Payment> {
    const { id } = await requireData(this.createCardPayment(bookingId, { amountCents }));
    await requireData(this.post(`/dev/payments/${id}`, { outcome }));
    return requireData(this.post<Payment>(`/payments/${id}/confirmation`));
  }
}
