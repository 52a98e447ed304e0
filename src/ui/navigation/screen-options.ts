/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false } as const;

/** Slides up like a modal. A native modal would cover the app's sheets and toasts on iOS. */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 280 } as const;
