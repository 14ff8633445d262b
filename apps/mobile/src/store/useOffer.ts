import { offerAnswered, selectIsOfferAnswered, type Offer } from "./accountSlice";
import { useAppDispatch, useAppSelector } from "./hooks";

export function useOffer(offer: Offer) {
  const dispatch = useAppDispatch();
  const isAnswered = useAppSelector((state) => selectIsOfferAnswered(state, offer));
  return { isAnswered, markAnswered: () => void dispatch(offerAnswered(offer)) };
}
