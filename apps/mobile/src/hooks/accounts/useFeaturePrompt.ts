import {
  featurePromptAnswered,
  selectIsFeaturePromptAnswered,
  type FeaturePrompt
} from "../../store/accounts/accountSlice";
import { useAppDispatch, useAppSelector } from "../useAppStore";

export function useFeaturePrompt(prompt: FeaturePrompt) {
  const dispatch = useAppDispatch();
  const isAnswered = useAppSelector((state) => selectIsFeaturePromptAnswered(state, prompt));
  return { isAnswered, markAnswered: () => void dispatch(featurePromptAnswered(prompt)) };
}
