import { BUDGET_TYPES, formatMoney } from '@freelancer-client-work/rules';
import { Pill, PillRow } from '../common/Pill';

/** The budget type is one tap. The minimum budget and the skill are set in a sheet. */
export function JobFilters({ filters, currency, onChange, onMore }) {
  const { budgetType, minBudget, skill } = filters;
  const set = (change) => onChange({ ...filters, ...change });
  const chosen = (title, name) => (
    <Pill
      on
      title={title}
      label={`Remove the filter ${title}`}
      endIcon="close"
      onPress={() => set({ [name]: null })}
    />
  );
  return (
    <PillRow>
      <Pill title="Filters" icon="options-outline" onPress={onMore} />
      {Object.entries(BUDGET_TYPES).map(([type, title]) => (
        <Pill
          key={type}
          role="checkbox"
          title={title}
          on={budgetType === type}
          onPress={() => set({ budgetType: budgetType === type ? null : type })}
        />
      ))}
      {minBudget && chosen(`From ${formatMoney(minBudget, currency)}`, 'minBudget')}
      {skill && chosen(skill, 'skill')}
    </PillRow>
  );
}
