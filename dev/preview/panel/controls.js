import {useFakeState} from '../useFakeState';

/** A checkbox bound to `stateKey` of a fake's `state`. */
export function StateCheckbox({label, state, stateKey}) {
  const value = useFakeState(state)[stateKey];
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => state.update({[stateKey]: event.target.checked})}
      />
    </label>
  );
}

/** A drop-down of string `options` bound to `stateKey` of a fake's `state`. */
export function StateSelect({label, state, stateKey, options}) {
  const value = useFakeState(state)[stateKey];
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => state.update({[stateKey]: event.target.value})}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
