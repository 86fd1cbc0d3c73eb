/** A phone does not tell of a paste, so its field's text is all there is. */
export const useWholePaste = () => (fieldText: string) => fieldText;
