import { useState } from 'react';

/** Returns a view's width, which is 0 before its first layout, and its `onLayout` handler. */
export const useLayoutWidth = () => {
    const [width, setWidth] = useState(0);
    return [width, (event) => setWidth(event.nativeEvent.layout.width)];
};
