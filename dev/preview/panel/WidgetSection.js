import {useState} from 'react';
import {getToday, shiftDate} from '~domain/dates';
import {PALETTES} from '~theme/palettes';
import {useFakeState} from '../useFakeState';
import {StateCheckbox} from './controls';
import {WidgetView} from './WidgetView';

const MAX_DAY_OFFSET = 20;

export function WidgetSection({services: {device, linking, widget}}) {
  const {json, reloadCount} = useFakeState(widget.state);
  const {colorScheme} = useFakeState(device.state);
  const [dayOffset, setDayOffset] = useState(0);

  return (
    <section aria-label="Widgets">
      <h2>Widgets</h2>
      {json === null ? (
        <p>The app has not written the widget file yet.</p>
      ) : (
        ['medium', 'small'].map(size => (
          <WidgetView
            key={size}
            size={size}
            file={JSON.parse(json)}
            date={shiftDate(getToday(), dayOffset)}
            palette={PALETTES[colorScheme]}
            onOpenUrl={linking.receiveUrl}
          />
        ))
      )}
      <label>
        Days later: {dayOffset}
        <input
          type="range"
          max={MAX_DAY_OFFSET}
          value={dayOffset}
          onChange={event => setDayOffset(event.target.valueAsNumber)}
        />
      </label>
      <StateCheckbox
        label="Widget file writes fail"
        state={widget.state}
        stateKey="isWriteFailing"
      />
      <p>Reloads requested: {reloadCount}</p>
    </section>
  );
}
