SELECT 'Northwind Traders' AS name, 'sample' AS erp_version, 0 AS supports_password_reset
