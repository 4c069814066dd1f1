import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from 'react';

import { DevPanel } from '@dev/panel/dev-panel';
import { ChoiceControl, PanelSection } from '@dev/panel/panel-controls';

import type { PreviewPhone } from './preview-phone';
import './workbench.css';

const SCREEN_STYLES = {
  Small: { width: 320, height: 568, padding: '20px 0 0', borderRadius: 24 },
  Medium: { width: 390, height: 844, padding: '47px 0 0' },
  Large: { width: 430, height: 932, padding: '59px 0 0' },
  Landscape: { width: 844, height: 390, padding: '0 47px' },
} satisfies Record<string, CSSProperties>;
type ScreenSize = keyof typeof SCREEN_STYLES;

/** The phone's frame, with the dev panel beside it. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState<ScreenSize>('Medium');
  const [phone, setPhone] = useState<PreviewPhone | null>(null);

  useEffect(() => {
    function connectPhone(event: MessageEvent): void {
      if (event.data === 'phoneStarted')
        setPhone(frameRef.current?.contentWindow?.previewPhone ?? null);
    }
    window.addEventListener('message', connectPhone);
    return () => window.removeEventListener('message', connectPhone);
  }, []);

  function relaunchApp(): void {
    setPhone(null);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <div className="workbench">
      <div className="phone" style={SCREEN_STYLES[screenSize]}>
        <iframe ref={frameRef} title="Wayping" src="/?phone" />
      </div>
      <aside className="panel">
        <h1>Dev panel</h1>
        <PanelSection title="Screen">
          <ChoiceControl
            label="Size"
            options={Object.keys(SCREEN_STYLES) as ScreenSize[]}
            value={screenSize}
            onChange={setScreenSize}
          />
        </PanelSection>
        {phone && <DevPanel phone={phone} onRelaunch={relaunchApp} />}
      </aside>
    </div>
  );
}
