import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessChangeRow, NewPasswordRow } from '@/components/admin/action-rows';
import { MenuRow } from '@/components/admin/menu-row';
import { Avatar } from '@/components/avatar';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';

export function FamilySection({ familyMembers, patient }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const [selectedMember, setSelectedMember] = useState(null);

  function navigateFromSheet(routeName, params) {
    setSelectedMember(null);
    navigation.navigate(routeName, params);
  }

  return (
    <>
      <SectionHeading title={t('family.heading')} />
      <ListCard>
        {familyMembers.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} size={40} />}
            subtitle={member.email}
            title={member.displayName}
            onPress={() => setSelectedMember(member)}
          >
            {member.mustChangePassword ? (
              <Text color="accentText" variant="detail">
                {t('chips.temporaryPassword')}
              </Text>
            ) : null}
          </ListRow>
        ))}
        <MenuRow
          icon="link-variant-plus"
          title={t('family.link')}
          onPress={() => navigation.navigate(ROUTES.linkFamilyMember, { patient })}
        />
      </ListCard>
      {selectedMember ? (
        <Sheet title={selectedMember.displayName} onDismiss={() => setSelectedMember(null)}>
          <MenuRow
            icon="pencil-outline"
            title={t('family.correct')}
            onPress={() => navigateFromSheet(ROUTES.editFamilyMember, { familyMember: selectedMember })}
          />
          <NewPasswordRow user={selectedMember} onNavigate={navigateFromSheet} />
          <AccessChangeRow
            changeName="unlinkFamilyMember"
            subject={{ displayName: selectedMember.displayName, patientId: patient.id, userId: selectedMember.id }}
            onNavigate={navigateFromSheet}
          />
        </Sheet>
      ) : null}
    </>
  );
}
