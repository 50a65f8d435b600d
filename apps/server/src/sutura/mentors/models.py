from sqlalchemy import Index, text

from sutura.users.models import User

# Mentors are a small share of the users, so their directory has a partial index of its own.
Index("ix_users_mentors", User.display_name, User.id, postgresql_where=text("is_open_to_mentoring"))
Index(None, User.country, User.display_name, User.id, postgresql_where=text("is_open_to_mentoring"))
