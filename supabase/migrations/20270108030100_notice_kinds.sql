-- In a migration of their own: a new enum value cannot be used in the transaction that adds it.
alter type public.notice_kind add value 'deadline_changed';
alter type public.notice_kind add value 'withdrawn';
