# The Nitro binding and its tests on the development machine, without a JavaScript runtime.
cmake_path(SET ROOT_DIRECTORY NORMALIZE ${CMAKE_CURRENT_SOURCE_DIR}/../../..)
set(MODULE_DIRECTORY ${ROOT_DIRECTORY}/modules/cyclora-native)
set(NITRO_DIRECTORY ${ROOT_DIRECTORY}/node_modules/react-native-nitro-modules/cpp/core)
set(JSI_DIRECTORY ${ROOT_DIRECTORY}/node_modules/react-native/ReactCommon/jsi)
set(GENERATED_DIRECTORY ${MODULE_DIRECTORY}/nitrogen/generated/shared/c++)

set(INCLUDE_DIRECTORY ${CMAKE_CURRENT_BINARY_DIR}/include)
include(link_nitro_headers.cmake)

file(GLOB NITRO_SOURCES ${NITRO_DIRECTORY}/core/*.cpp ${NITRO_DIRECTORY}/jsi/*.cpp
  ${NITRO_DIRECTORY}/prototype/*.cpp ${NITRO_DIRECTORY}/threading/*.cpp ${NITRO_DIRECTORY}/utils/*.cpp)
file(GLOB GENERATED_SOURCES CONFIGURE_DEPENDS ${GENERATED_DIRECTORY}/*.cpp)
add_library(nitro STATIC EXCLUDE_FROM_ALL
  ${NITRO_SOURCES} ${GENERATED_SOURCES} ${JSI_DIRECTORY}/jsi/jsi.cpp nitro_platform.cpp)
set_target_properties(nitro PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0 EXPORT_COMPILE_COMMANDS OFF)
target_compile_features(nitro PUBLIC cxx_std_20)
target_compile_options(nitro PRIVATE -O0 -w)
target_include_directories(nitro SYSTEM PUBLIC
  ${INCLUDE_DIRECTORY} ${INCLUDE_DIRECTORY}/NitroModules ${JSI_DIRECTORY} ${GENERATED_DIRECTORY})

file(GLOB BINDING_SOURCES CONFIGURE_DEPENDS
  ${MODULE_DIRECTORY}/cpp/*/*.cpp ${MODULE_DIRECTORY}/ios/*.cpp ${MODULE_DIRECTORY}/tests/*.cpp)
add_executable(binding_tests EXCLUDE_FROM_ALL ${BINDING_SOURCES})
set_target_properties(binding_tests PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
target_compile_options(binding_tests PRIVATE -O0)
target_include_directories(binding_tests PRIVATE ${MODULE_DIRECTORY}/cpp/binding ${MODULE_DIRECTORY}/cpp/codecs)
target_link_libraries(binding_tests PRIVATE nitro cyclora_test_support GTest::gtest_main)
add_dependencies(engine_tests binding_tests)
add_test(NAME binding COMMAND binding_tests)
