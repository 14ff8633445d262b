export const changeTones = { added: "success", updated: "info", unchanged: "neutral" } as const;
