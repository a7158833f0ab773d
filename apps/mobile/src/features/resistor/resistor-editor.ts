import {
  changeBandCount,
  encodeResistance,
  getBandRoles,
  type BandColor,
  type BandCount,
  type BandRole,
  type ParsedResistance,
  type Resistor,
} from '@campus/domain';

export interface TypedValue {
  text: string;
  parsed: ParsedResistance;
}

interface EditorState {
  resistor: Resistor;
  selectedRole: BandRole;
  isFieldOpen: boolean;
  /** Null while the value field is closed or empty. */
  typedValue: TypedValue | null;
}

type EditorAction =
  | { type: 'selectRole'; role: BandRole }
  | { type: 'selectColor'; color: BandColor }
  | { type: 'selectBandCount'; bandCount: BandCount }
  | { type: 'toggleField' }
  | { type: 'enterValue'; typedValue: TypedValue | null };

export const DEFAULT_RESISTOR: Resistor = {
  bandCount: 4,
  firstDigit: 'brown',
  secondDigit: 'black',
  thirdDigit: 'black',
  multiplier: 'red',
  tolerance: 'gold',
  temperatureCoefficient: 'brown',
};

export const INITIAL_EDITOR_STATE: EditorState = {
  resistor: DEFAULT_RESISTOR,
  selectedRole: 'firstDigit',
  isFieldOpen: false,
  typedValue: null,
};

/** Advances to the next band, so that a resistor takes one tap for each band. */
function selectColor(state: EditorState, color: BandColor): EditorState {
  const { resistor, selectedRole, typedValue } = state;
  const roles = getBandRoles(resistor.bandCount);
  const nextRole = roles[roles.indexOf(selectedRole) + 1] ?? selectedRole;
  const isInvalid = selectedRole === 'firstDigit' && color === 'black';
  const isResistanceKept = selectedRole === 'tolerance' || selectedRole === 'temperatureCoefficient';
  return {
    ...state,
    resistor: { ...resistor, [selectedRole]: color },
    selectedRole: isInvalid ? selectedRole : nextRole,
    typedValue: isResistanceKept ? typedValue : null,
  };
}

/** A typed value sets the digits and the multiplier, which leaves the tolerance to select. */
function getInitialRole(isFieldOpen: boolean): BandRole {
  return isFieldOpen ? 'tolerance' : 'firstDigit';
}

function applyTypedValue(state: EditorState): EditorState {
  const parsed = state.typedValue?.parsed;
  return parsed?.ok ? { ...state, resistor: encodeResistance(state.resistor, parsed.resistanceOhms) } : state;
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'selectRole':
      return { ...state, selectedRole: action.role };
    case 'selectColor':
      return selectColor(state, action.color);
    case 'selectBandCount':
      return applyTypedValue({
        ...state,
        resistor: changeBandCount(state.resistor, action.bandCount),
        selectedRole: getInitialRole(state.isFieldOpen),
      });
    case 'toggleField':
      return {
        ...state,
        isFieldOpen: !state.isFieldOpen,
        selectedRole: getInitialRole(!state.isFieldOpen),
        typedValue: null,
      };
    case 'enterValue':
      return applyTypedValue({ ...state, typedValue: action.typedValue });
  }
}
