import { type ReactElement, useRef, useState } from "react";

const SCREEN_SIZES = [
  { label: "Phone", width: 390, height: 844 },
  { label: "Small phone", width: 360, height: 640 },
  { label: "Controller", width: 640, height: 360 },
];

/** The app runs in a frame, so that it measures a phone's window and can restart alone. */
export function PhoneFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]);
  return (
    <main className="phone">
      <iframe
        ref={frameRef}
        title="App"
        src="/phone.html"
        width={screenSize.width}
        height={screenSize.height}
      />
      <nav>
        {SCREEN_SIZES.map((size) => (
          <button
            key={size.label}
            aria-pressed={size === screenSize}
            onClick={() => setScreenSize(size)}
          >
            {size.label}
          </button>
        ))}
        <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
          Restart app
        </button>
      </nav>
    </main>
  );
}
