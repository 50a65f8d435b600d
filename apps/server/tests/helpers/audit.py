from sutura.audit.models import AuditEvent


async def list_audit_actions(factory, actor):
    """Return the actions of actor's audit events, oldest first."""
    events = await factory.list_rows(AuditEvent, AuditEvent.actor_id == actor.id)
    return [event.action for event in sorted(events, key=lambda event: event.created_at)]
