import { resourceTags, type ResourceTag } from "@rueda/shared/schemas/changes";

// Bit `n` of a mask stands for `resourceTags[n]`. A change to that list reinstalls the triggers.

function getTagBit(tag: ResourceTag): bigint {
  return 1n << BigInt(resourceTags.indexOf(tag));
}

export function encodeTagMask(tags: readonly ResourceTag[]): bigint {
  return tags.reduce((mask, tag) => mask | getTagBit(tag), 0n);
}

export function decodeTagMask(mask: bigint): ResourceTag[] {
  return resourceTags.filter((tag) => mask & getTagBit(tag));
}
