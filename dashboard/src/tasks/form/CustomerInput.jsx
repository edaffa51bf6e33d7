import { Combobox, TextInput, useCombobox } from '@mantine/core';
import { useFormContext } from 'react-hook-form';
import { useCustomers } from '../../api/taskLookups.js';
import { inputsOf } from './taskValues.js';

const CUSTOMER_INPUTS = ['recipientName', 'recipientPhone', 'address', 'pin'];

// Offers earlier customers who match what is typed. Picking one fills them in.
export const CustomerInput = ({ onChange, ...input }) => {
  const { setValue } = useFormContext();
  const combobox = useCombobox({
    onDropdownClose: () => combobox.resetSelectedOption(),
  });
  const customers = useCustomers(combobox.dropdownOpened ? input.value : '');

  const fillIn = index => {
    const inputs = inputsOf(customers[index]);
    for (const name of CUSTOMER_INPUTS) {
      setValue(name, inputs[name], { shouldValidate: true });
    }
    combobox.closeDropdown();
  };

  return (
    <Combobox store={combobox} onOptionSubmit={fillIn}>
      <Combobox.Target>
        <TextInput
          {...input}
          aria-autocomplete="list"
          onChange={event => {
            onChange(event);
            combobox.openDropdown();
            combobox.resetSelectedOption();
          }}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown
        hidden={customers.length === 0}
        onMouseDown={event => event.preventDefault()}
      >
        <Combobox.Options aria-label="Earlier customers">
          {customers.map((customer, index) => (
            <Combobox.Option key={JSON.stringify(customer)} value={index}>
              <bdi>{customer.recipientName}</bdi>
              <bdi className="note clamped">{customer.address}</bdi>
              <bdi className="note">{customer.recipientPhone}</bdi>
            </Combobox.Option>
          ))}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
};
