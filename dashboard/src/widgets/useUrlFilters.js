import { useSearchParams } from 'wouter';

// A list's filters and page, kept in the URL. A new filter goes back to page 1.
export const useUrlFilters = () => {
  const [params, setParams] = useSearchParams();
  const { page, ...filters } = Object.fromEntries(params);
  const show = next =>
    setParams(
      Object.entries(next).filter(([, value]) => value),
      { replace: true },
    );
  return {
    filters,
    page: Math.max(1, Number.parseInt(page, 10) || 1),
    setFilter: (name, value) => show({ ...filters, [name]: value }),
    setFilters: changes => show({ ...filters, ...changes }),
    setPage: next => show({ ...filters, page: next > 1 && next }),
    clear: () => show({}),
  };
};
