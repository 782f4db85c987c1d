import { useRef, useState } from 'react';
import { classifyInput, type CountInput } from '../../domain/counting';
import type { CountNotice } from '../../domain/countOutcome';
import type { CountMode } from '../../domain/types';
import { createChangeContext } from '../../services/changeContext';
import { playOutcomeFeedback } from '../../services/outcomeFeedback';
import { useServices } from '../../services/ServicesContext';
import { applyPracticeChange, startPracticeTour } from './practiceTour';

/** Runs the real counting rules and vibrations on a tour that is never stored. */
export function usePracticeTour(mode: CountMode) {
  const services = useServices();
  const [count, setCount] = useState(() => startPracticeTour(mode, createChangeContext(services)));
  const [notice, setNotice] = useState<CountNotice | null>(null);
  // Two presses can arrive before the next render.
  const latestCountRef = useRef(count);

  function recordInput(input: CountInput) {
    const outcome = classifyInput(latestCountRef.current, input, createChangeContext(services));
    playOutcomeFeedback(services.haptics, outcome);
    latestCountRef.current = applyPracticeChange(latestCountRef.current.record, outcome.change);
    setCount(latestCountRef.current);
    setNotice(outcome.notice);
  }

  return { count, notice, recordInput };
}
