import typer

from sutura.auth.commands import create_staff, reset_staff_password
from sutura.cases.commands import load_diagnosis_codes
from sutura.key_rotation import reencrypt_data

cli = typer.Typer(
    help="Administration of a Sutura server.", no_args_is_help=True, pretty_exceptions_enable=False
)
cli.command()(create_staff)
cli.command()(reset_staff_password)
cli.command()(load_diagnosis_codes)
cli.command()(reencrypt_data)
