import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerBox } from '@/components/input-box';
import { FormField } from '@/forms/form-field';
import { ROUTES } from '@/navigation/routes';
import { formatTimeZone } from '@/utils/time-zones';

/** Opens TimeZonePickerScreen, which returns its answer as the route's pickedTimeZone parameter. */
export function FormTimeZoneInput({ control, hint, label, name }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const route = useRoute();
  const { field, fieldState } = useController({ control, name });
  const pickedTimeZone = route.params?.pickedTimeZone;

  const applyPickedTimeZone = useEffectEvent(() => {
    field.onChange(pickedTimeZone);
    navigation.setParams({ pickedTimeZone: undefined });
  });

  useEffect(() => {
    if (pickedTimeZone) {
      applyPickedTimeZone();
    }
  }, [pickedTimeZone]);

  return (
    <FormField errorMessage={fieldState.error?.message} hint={hint} label={label}>
      <PickerBox
        hasError={fieldState.invalid}
        icon="earth"
        label={label}
        placeholder={t('timeZones.placeholder')}
        text={field.value ? formatTimeZone(field.value) : null}
        onPress={() =>
          navigation.navigate(ROUTES.timeZonePicker, { formRouteName: route.name, selectedTimeZone: field.value })
        }
      />
    </FormField>
  );
}
