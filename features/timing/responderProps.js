/** Feeds a view's touches to the timer. `Pressable` would delay and lengthen them. */
export const createResponderProps = (sendEvent) => ({
  onResponderStart: (event) => sendEvent('press', event.nativeEvent.timestamp),
  // Fires once every finger inside the view has lifted.
  onResponderRelease: (event) => sendEvent('release', event.nativeEvent.timestamp),
  onResponderTerminate: () => sendEvent('cancel'),
  onResponderTerminationRequest: () => false,
});
