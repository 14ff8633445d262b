import type { LucideIcon } from "lucide-react-native";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

/** The props that every single-choice control shares. */
export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
