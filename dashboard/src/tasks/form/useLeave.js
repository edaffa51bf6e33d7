import { useLocation } from 'wouter';
import { useWithFilters } from '../useWithFilters.js';

// Gives a function that drops the draft and puts a page in the form's place.
export const useLeave = draft => {
  const [, navigate] = useLocation();
  const withFilters = useWithFilters();
  return (path, state) => {
    draft.discard();
    navigate(withFilters(path), { replace: true, state });
  };
};
