// Pictographs with the flags, skin tones, joiners, selectors and tags that build them up.
const EMOJI = /(?![\d#*])[\p{Extended_Pictographic}\p{Emoji_Component}\p{Variation_Selector}]/gu;

/** A text that a Korean SMS can carry. */
export const withoutEmoji = (text) => text.replace(EMOJI, '').replace(/ {2,}/g, ' ').trim();
