export const demoteMember = ({ api }, { user }) =>
  api.updateMember({ params: { userId: user.id }, body: { role: 'finance' } });

export const removeMember = ({ api }, { user }) =>
  api.removeMember({ params: { userId: user.id } });
